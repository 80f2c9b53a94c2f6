import type { LanguageModel, ModelAvailability } from '../../types/summariser';
import { createSummariser } from './createSummariser';
import { SummaryError, Unavailable } from './SummaryError';

const SHORT_TEXT = 'The harbour reopened on Monday. '.repeat(50);
const LONG_TEXT = 'The harbour reopened on Monday. '.repeat(375);
const REPLY = '- One\n- Two\n- Three';
const BULLETS = ['One', 'Two', 'Three'];

function createFixture(availability: ModelAvailability = 'available') {
  const generateText = jest.fn<Promise<string>, Parameters<LanguageModel['generateText']>>();
  generateText.mockResolvedValue(REPLY);
  const { summarise } = createSummariser({
    generateText,
    getAvailability: async () => availability,
    downloadModel: jest.fn(),
  });
  const getPrompts = () => generateText.mock.calls.map(([, prompt]) => prompt);
  return { summarise, generateText, getPrompts };
}

function createLongReply(label: string): string {
  return [1, 2, 3].map((number) => `* ${label} ${number}: ${'detail '.repeat(12)}`).join('\n');
}

describe('createSummariser', () => {
  it('resolves to the bullets of the reply', async () => {
    await expect(createFixture().summarise(SHORT_TEXT)).resolves.toEqual(BULLETS);
  });

  it('sends the text as the prompt and not in the instructions', async () => {
    const { summarise, generateText } = createFixture();

    await summarise(SHORT_TEXT);

    expect(generateText.mock.calls).toEqual([
      [expect.not.stringContaining('harbour'), SHORT_TEXT, undefined],
    ]);
  });

  it.each(['unavailable', 'downloadable'] as const)(
    'sends nothing to a model that is %s',
    async (availability) => {
      const { summarise, generateText } = createFixture(availability);

      await expect(summarise(SHORT_TEXT)).rejects.toBeInstanceOf(Unavailable);
      expect(generateText).not.toHaveBeenCalled();
    },
  );

  it('summarises the partial summaries of a long text', async () => {
    const { summarise, generateText, getPrompts } = createFixture();
    generateText
      .mockResolvedValueOnce(createLongReply('Start'))
      .mockResolvedValueOnce(createLongReply('End'));

    await expect(summarise(LONG_TEXT)).resolves.toEqual(BULLETS);
    expect(getPrompts()[2]).toMatch(/^Start 1.*End 3/s);
  });

  it('samples partial summaries that are too short to be a prompt', async () => {
    const { summarise, generateText } = createFixture();
    generateText.mockResolvedValueOnce('- A\n- B\n- C').mockResolvedValueOnce('- D\n- E\n- F');

    await expect(summarise(LONG_TEXT)).resolves.toEqual(['A', 'B', 'D', 'E', 'F']);
  });

  it('stops when the model does not shorten the text', async () => {
    const { summarise, generateText } = createFixture();
    generateText.mockImplementation(async (_, prompt) => `- A ${prompt}\n- B ${prompt}\n- C`);

    await summarise(LONG_TEXT);

    expect(generateText).toHaveBeenCalledTimes(2);
  });

  it('retries with smaller chunks when the context is exceeded', async () => {
    const { summarise, generateText } = createFixture();
    generateText.mockImplementation(async (_, prompt) => {
      if (prompt.length > 1500) throw new SummaryError('contextExceeded', 'Too many tokens');
      return REPLY;
    });

    await expect(summarise('港は月曜に再開した。'.repeat(290))).resolves.toEqual(BULLETS);
  });

  it('limits a reply to five bullets', async () => {
    const { summarise, generateText } = createFixture();
    generateText.mockResolvedValue('- A\n- B\n- C\n- D\n- E\n- F\n- G\n- H\n- I');

    await expect(summarise(SHORT_TEXT)).resolves.toEqual(['A', 'C', 'E', 'G', 'I']);
  });

  it('retries a reply of fewer than three bullets', async () => {
    const { summarise, generateText } = createFixture();
    generateText.mockResolvedValueOnce('- One');

    await expect(summarise(SHORT_TEXT)).resolves.toEqual(BULLETS);
  });

  it.each([
    ['refused', 'I cannot help with that request.'],
    ['failed', '- One\n- Two'],
  ])('rejects as %s when every reply is %j', async (kind, reply) => {
    const { summarise, generateText } = createFixture();
    generateText.mockResolvedValue(reply);

    await expect(summarise(SHORT_TEXT)).rejects.toMatchObject({ kind });
  });

  it.each([
    ['busy', new SummaryError('busy', 'Rate limited')],
    ['contextExceeded', new SummaryError('contextExceeded', 'Too many tokens')],
    ['failed', new TypeError('Unexpected')],
  ])('rejects as %s when the model always throws %s', async (kind, error) => {
    const { summarise, generateText } = createFixture();
    generateText.mockRejectedValue(error);

    await expect(summarise(SHORT_TEXT)).rejects.toMatchObject({ kind });
  });

  it('sends one request at a time', async () => {
    const { summarise, generateText } = createFixture();
    const events: string[] = [];
    generateText.mockImplementation(async (_, prompt) => {
      events.push(`start ${prompt}`);
      await new Promise((resolve) => setImmediate(resolve));
      events.push(`end ${prompt}`);
      return REPLY;
    });

    await Promise.all([summarise('A'), summarise('B')]);

    expect(events).toEqual(['start A', 'end A', 'start B', 'end B']);
  });

  it('runs the next request after a failure', async () => {
    const { summarise, generateText } = createFixture();
    generateText.mockRejectedValueOnce(new Error('Inference failed'));

    const results = await Promise.allSettled([summarise('A'), summarise('B')]);

    expect(results).toMatchObject([{ status: 'rejected' }, { value: BULLETS }]);
  });

  it('sends no further chunk after the signal aborts', async () => {
    const { summarise, generateText } = createFixture();
    const controller = new AbortController();
    generateText.mockImplementation(async () => {
      controller.abort();
      return REPLY;
    });

    await expect(summarise(LONG_TEXT, controller.signal)).rejects.toMatchObject({
      kind: 'cancelled',
    });
    expect(generateText.mock.calls).toEqual([
      [expect.any(String), expect.any(String), controller.signal],
    ]);
  });

  it('skips a queued request whose signal aborted', async () => {
    const { summarise, getPrompts } = createFixture();
    const controller = new AbortController();

    const summaries = [summarise('A'), summarise('B', controller.signal)];
    controller.abort();
    await Promise.allSettled(summaries);

    expect(getPrompts()).toEqual(['A']);
  });
});
