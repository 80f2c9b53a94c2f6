import { openFirstPostMenu } from '../support/actions';
import { defineScreenshot } from '../support/defineScreenshot';
import { goOffline, openPost, tapButton } from '../support/steps';

const summarisePost = [openFirstPostMenu, tapButton('Summarise')];
const openImage = [openPost('aww001'), tapButton('Open image')];
const expectedText = 'Open post';

defineScreenshot('media-image', { expectedText }, ...openImage);
defineScreenshot('media-gallery', { expectedText }, openPost('hik001'), tapButton('Open gallery'));
defineScreenshot('media-tall', { expectedText }, openPost('sci002'), tapButton('Open image'));
defineScreenshot(
  'media-video',
  { expectedText: /^0:01 \// },
  openPost('aww003'),
  tapButton('Play video'),
);
defineScreenshot(
  'media-save-denied',
  { scenario: 'device-errors', expectedText: "isn't allowed" },
  ...openImage,
  tapButton('Save image'),
);
defineScreenshot(
  'media-error',
  { scenario: 'fresh', expectedText: "Couldn't load this" },
  (page) => page.route(/sampleForum.*media/, (route) => route.abort()),
  ...openImage,
);

defineScreenshot(
  'browser',
  { expectedText: 'Read article' },
  openFirstPostMenu,
  tapButton('Open in browser'),
);
defineScreenshot(
  'browser-error',
  { expectedText: "Couldn't load this page" },
  openFirstPostMenu,
  goOffline,
  tapButton('Open in browser'),
);
defineScreenshot(
  'reader',
  { expectedText: 'min read' },
  openFirstPostMenu,
  tapButton('Read article'),
);
defineScreenshot(
  'reader-loading',
  { scenario: 'slow', expectedText: 'Reader' },
  openFirstPostMenu,
  tapButton('Read article'),
);
defineScreenshot(
  'reader-paywall',
  { expectedText: "Couldn't read this article" },
  openPost('new004'),
  tapButton('Read article'),
);

defineScreenshot('summary', { expectedText: 'Generated on this device' }, ...summarisePost);
defineScreenshot(
  'summary-progress',
  { scenario: 'slow', expectedText: 'Summarising on device' },
  ...summarisePost,
);
defineScreenshot(
  'summary-unavailable',
  { scenario: 'no-model', expectedText: 'on-device intelligence' },
  ...summarisePost,
);
defineScreenshot(
  'summary-consent',
  { scenario: 'model-download', expectedText: 'Download the on-device model' },
  ...summarisePost,
);
defineScreenshot(
  'summary-download',
  { scenario: 'model-download', expectedText: 'Downloading' },
  ...summarisePost,
  tapButton('Download'),
);
defineScreenshot(
  'summary-download-error',
  { scenario: 'model-download-error', expectedText: "The download didn't finish" },
  ...summarisePost,
  tapButton('Download'),
);
defineScreenshot(
  'summary-refused',
  { scenario: 'model-refusal', expectedText: 'No summary' },
  ...summarisePost,
);
defineScreenshot(
  'summary-failed',
  { scenario: 'device-errors', expectedText: "Couldn't summarise" },
  ...summarisePost,
);
defineScreenshot(
  'summary-paywall',
  { expectedText: "Couldn't read this article" },
  openPost('new004'),
  tapButton('Summarise'),
);
