import { unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { SharedFile } from '../../types/services';
import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));

function createPngFile(fileName: string): SharedFile {
  return { fileName, mimeType: 'image/png', content: 'iVBORw==', encoding: 'base64' };
}

beforeEach(() => jest.resetAllMocks());

it('shares a URL without treating cancellation as an error', async () => {
  await shareSheet.shareUrl('https://news.example/story');

  expect(Share.open).toHaveBeenCalledWith({
    url: 'https://news.example/story',
    failOnCancel: false,
  });
});

it('writes the file with its encoding', async () => {
  await shareSheet.shareFile(createPngFile('comment.png'));

  expect(writeFile).toHaveBeenCalledWith('/cache/share/comment.png', 'iVBORw==', 'base64');
});

it('shares a file by its encoded URL', async () => {
  await shareSheet.shareFile(createPngFile('my comment.png'));

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/my%20comment.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

it('keeps only the most recently shared file', async () => {
  let filePaths: string[] = [];
  jest.mocked(writeFile).mockImplementation(async (path) => void filePaths.push(path));
  jest.mocked(unlink).mockImplementation(async (directory) => {
    filePaths = filePaths.filter((path) => !path.startsWith(directory));
  });

  await shareSheet.shareFile(createPngFile('first.png'));
  await shareSheet.shareFile(createPngFile('second.png'));

  expect(filePaths).toEqual(['/cache/share/second.png']);
});
