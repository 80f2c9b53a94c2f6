import { LINK_POST_TITLE } from '../../test/support/sampleContent';
import { defineScreenshot } from '../support/defineScreenshot';
import {
  fillField,
  goOffline,
  openCommentMenu,
  openPost,
  scrollListToText,
  tapButton,
  tapTab,
  tapText,
  waitForText,
} from '../support/steps';

const openThread = tapText(LINK_POST_TITLE);
const openComposer = [
  openThread,
  openCommentMenu('Thank you for noticing'),
  tapButton('Share as image'),
];
const expectedText = 'Comments';

defineScreenshot('post-link', { expectedText }, openThread);
defineScreenshot('post-text', { expectedText }, openPost('bok001'));
defineScreenshot('post-poll-closed', { expectedText }, openPost('cok005'));
defineScreenshot('post-poll-open', { expectedText }, openPost('bok005'));
defineScreenshot('post-crosspost', { expectedText }, openPost('hik005'));
defineScreenshot('post-spoiler', { expectedText }, openPost('bok006'));
defineScreenshot('post-loading', { scenario: 'slow', expectedText }, openThread);
defineScreenshot(
  'post-offline',
  { expectedText: "You're offline" },
  waitForText(LINK_POST_TITLE),
  goOffline,
  openThread,
);
defineScreenshot(
  'post-unavailable',
  { expectedText: "This post isn't available" },
  openPost('gone01'),
);
defineScreenshot(
  'post-antisocial',
  { expectedText: 'Summarise' },
  tapTab('Settings'),
  tapText('Antisocial mode'),
  tapTab('Feed'),
  openThread,
);

defineScreenshot(
  'thread',
  { expectedText },
  openThread,
  scrollListToText('Thank you for noticing'),
);
defineScreenshot(
  'thread-new-comments',
  { scenario: 'returning', expectedText },
  openThread,
  scrollListToText('Thank you for noticing'),
);
defineScreenshot(
  'thread-collapsed',
  { expectedText },
  openThread,
  scrollListToText('The control bays'),
  tapText('The control bays are'),
);
defineScreenshot(
  'thread-deep',
  { expectedText: 'Continue thread' },
  openThread,
  scrollListToText('Continue thread'),
);
defineScreenshot(
  'thread-continued',
  { expectedText: 'Part of a longer thread' },
  openThread,
  scrollListToText('Continue thread'),
  tapButton('Continue thread'),
);
defineScreenshot(
  'thread-rich-text',
  { expectedText },
  openPost('prg001'),
  tapButton('Next top-level comment'),
);
defineScreenshot(
  'thread-inline-image',
  { expectedText },
  openPost('prg001'),
  scrollListToText('Here is our 99th'),
);
defineScreenshot(
  'thread-find',
  { expectedText: /^1 of/ },
  openThread,
  tapButton('Find in thread'),
  fillField('Find in thread', 'bays'),
);
defineScreenshot(
  'thread-sort',
  { expectedText: 'Controversial' },
  openThread,
  tapButton(/^Sort comments/),
);
defineScreenshot(
  'thread-comment-menu',
  { expectedText: 'Share as image' },
  openThread,
  openCommentMenu('Thank you for noticing'),
);

defineScreenshot(
  'share-image',
  { expectedText: 'Hide usernames' },
  ...openComposer,
  tapText('Include parent comment'),
  (page) => page.getByRole('img', { name: /^Preview/ }).waitFor(),
);
defineScreenshot(
  'share-image-error',
  { scenario: 'device-errors', expectedText: "Couldn't create the image" },
  ...openComposer,
);

defineScreenshot(
  'thread-muted',
  { expectedText: 'Muted comment' },
  openThread,
  openCommentMenu('Thank you for noticing'),
  tapButton('Mute author'),
);
defineScreenshot('post-external-image', { expectedText: 'imagehost.example' }, openPost('prg003'));
