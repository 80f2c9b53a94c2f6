import { isWithinDomain, parseWebUrl } from '../../utils/url';

const NON_ARTICLE_DOMAINS = Object.values({
  forum: ['reddit.com', 'redd.it', 'redditmedia.com', 'redditstatic.com', 'reddituploads.com'],
  video: [
    'youtube.com',
    'youtu.be',
    'vimeo.com',
    'twitch.tv',
    'tiktok.com',
    'streamable.com',
    'dailymotion.com',
    'rumble.com',
    'kick.com',
    'bilibili.com',
  ],
  audio: ['open.spotify.com', 'soundcloud.com', 'music.apple.com', 'podcasts.apple.com'],
  image: [
    'imgur.com',
    'giphy.com',
    'gfycat.com',
    'redgifs.com',
    'tenor.com',
    'flickr.com',
    'flic.kr',
    'ibb.co',
    'postimg.cc',
    'gyazo.com',
    'deviantart.com',
    'pinterest.com',
  ],
  social: [
    'x.com',
    'twitter.com',
    'xcancel.com',
    'twimg.com',
    'facebook.com',
    'fb.watch',
    'instagram.com',
    'threads.com',
    'threads.net',
    'bsky.app',
    'mastodon.social',
    'truthsocial.com',
    'snapchat.com',
    'discord.gg',
    't.me',
  ],
}).flat();

const FILE_EXTENSION_PATTERN =
  /\.(?:jpe?g|png|gifv?|webp|avif|heic|bmp|tiff?|svg|mp[34]|m4[av]|mov|mkv|avi|webm|m3u8|wav|ogg|flac|pdf|epub|docx?|xlsx?|pptx?|csv|zip|gz|apk|dmg|exe)$/i;

/** True when `url` can be an article, judged without a request. */
export function isArticleUrl(url: string): boolean {
  const parsedUrl = parseWebUrl(url);
  if (!parsedUrl) return false;
  const { hostname, pathname } = parsedUrl;
  return (
    !FILE_EXTENSION_PATTERN.test(pathname) &&
    !NON_ARTICLE_DOMAINS.some((domain) => isWithinDomain(hostname, domain))
  );
}
