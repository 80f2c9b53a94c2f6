import { OUTLET_NAMES } from '../content/outlets';
import type { LinkAttachment } from '../types';
import { renderMarkdown } from './renderMarkdown';

const STYLESHEET = `
body { margin: 0; background: #fffdf8; color: #22201c; font: 18px/1.6 Georgia, serif; }
.masthead, main, footer { max-width: 640px; margin: auto; padding: 16px 20px; }
.masthead { border-bottom: 3px double #22201c; text-align: center; }
.masthead strong { font-size: 26px; }
nav, aside, footer, .byline { color: #625c52; font: 14px/1.5 system-ui, sans-serif; }
nav ul { display: flex; justify-content: center; gap: 20px; margin: 4px 0 0; padding: 0; list-style: none; }
h1 { margin: 8px 0; font-size: 29px; line-height: 1.2; }
a { color: inherit; text-decoration: none; }
aside { padding: 4px 16px; border-radius: 8px; background: #f3eee2; }`;

const PAYWALL_NOTICE = `<aside class="paywall">
<h2>Subscribe to keep reading</h2>
<p>This article is for subscribers. Already have an account? Sign in.</p>
</aside>`;

const NEWSLETTER_NOTICE = `<aside class="newsletter">
<h2>The weekend letter</h2>
<p>Our five best stories, in your inbox every Saturday morning.</p>
</aside>`;

export function renderArticlePage(link: LinkAttachment): string {
  const outletName = OUTLET_NAMES[link.domain];
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta property="og:title" content="${link.headline}">
<meta property="og:site_name" content="${outletName}">
<title>${link.headline} | ${outletName}</title>
<style>${STYLESHEET}</style>
</head>
<body>
<header class="masthead">
<strong>${outletName}</strong>
<nav><ul><li>Latest</li><li>Features</li><li>Opinion</li><li>About</li></ul></nav>
</header>
<main>
<article>
<header><h1>${link.headline}</h1><p class="byline">By ${link.byline}</p></header>
${renderMarkdown(link.article)}
</article>
${link.isPaywalled ? PAYWALL_NOTICE : NEWSLETTER_NOTICE}
</main>
<footer>
<p>${outletName} is a fictional publication. Its people, places and findings are invented.</p>
<nav><ul><li>Contact</li><li>Corrections</li><li>Privacy</li></ul></nav>
</footer>
</body>
</html>`;
}
