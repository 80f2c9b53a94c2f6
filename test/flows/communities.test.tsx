import { screen } from '@testing-library/react-native';
import { createNames } from '../support/factories';
import { renderApp, renderFreshInstall } from '../support/renderApp';
import { IMAGE_POST_TITLE, LINK_POST_TITLE } from '../support/sampleContent';
import { openAppUrl, submitAddField } from '../support/screenFlows';
import {
  enterText,
  openTab,
  pressButton,
  runAccessibilityAction,
  scrollToRow,
} from '../support/userActions';

function getListedNames() {
  return screen
    .queryAllByText(/^(aww|AskHistorians|books|science)$/)
    .map((text) => text.props.children);
}

describe('the list', () => {
  beforeEach(async () => {
    await renderApp({ followedNames: ['science', 'aww', 'books', 'AskHistorians'] });
    await openTab('Communities');
  });

  it('is alphabetical in any letter case', () => {
    expect(getListedNames()).toEqual(['AskHistorians', 'aww', 'books', 'science']);
  });

  it('narrows to the names that contain the filter text', async () => {
    await enterText('Filter your communities', 'HIST');

    expect(getListedNames()).toEqual(['AskHistorians']);
  });

  it('unfollows through the accessibility action of a row', async () => {
    await runAccessibilityAction(screen.getByLabelText('books'), 'Unfollow');

    expect(getListedNames()).not.toContain('books');
  });

  it('follows again on Undo', async () => {
    await runAccessibilityAction(screen.getByLabelText('books'), 'Unfollow');

    await pressButton('Undo');

    expect(getListedNames()).toContain('books');
  });
});

describe('the Add screen', () => {
  it.each([
    ['a b', /^A name has 2 to 21/],
    ['secretgarden', "This community isn't available"],
    [' /r/askhistorians/ ', 'Following AskHistorians'],
  ])('answers "%s" with %s', async (input, expectedMessage) => {
    await renderApp();

    await submitAddField(input);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('follows a search result', async () => {
    await renderFreshInstall();
    await openTab('Communities');
    await pressButton('Add');
    await enterText('Name or Reddit link', 'garden');

    await pressButton('Follow gardening');

    expect(screen.getByRole('button', { name: 'Unfollow gardening' })).toBeOnTheScreen();
  });

  it('ignores a name that is already followed', async () => {
    await renderApp();

    await submitAddField('SCIENCE');
    await pressButton('Back');

    expect(getListedNames()).toEqual(['science']);
  });

  it('names the limit at 500 subscriptions', async () => {
    await renderApp({ followedNames: createNames(500) });

    await submitAddField('books');

    expect(screen.getByText('You can follow up to 500 communities')).toBeOnTheScreen();
  });
});

describe('a community', () => {
  const openCommunity = (name: string) => openAppUrl(`r/${name}`);

  it('adds its posts to the feed when followed from its header', async () => {
    await openCommunity('aww');

    await pressButton('Follow aww');
    await pressButton('Back');

    expect(screen.getByText(IMAGE_POST_TITLE)).toBeOnTheScreen();
  });

  it('shows only the posts that match a search', async () => {
    await openCommunity('science');

    await enterText('Search science', 'ocean');

    expect(screen.getByText(/^How deep does the ocean go/)).toBeOnTheScreen();
    expect(screen.queryByText(LINK_POST_TITLE)).toBeNull();
  });

  it.each(['secretgarden', 'spamcentral'])('shows %s as unavailable', async (name) => {
    await openCommunity(name);

    expect(screen.getByText("This community isn't available")).toBeOnTheScreen();
  });
});

it('follows a typed name when its check gets no answer', async () => {
  await renderFreshInstall({ forum: () => new Promise(() => undefined) });

  await submitAddField('books');

  expect(await screen.findByText('Following books')).toBeOnTheScreen();
});

it('removes an unfollowed community from a scrolled feed', async () => {
  await renderApp({ followedNames: ['science', 'aww'] });
  await scrollToRow(1);
  await openTab('Communities');

  await runAccessibilityAction(screen.getByLabelText('aww'), 'Unfollow');
  await openTab('Feed');

  expect(screen.queryByText(IMAGE_POST_TITLE)).toBeNull();
});
