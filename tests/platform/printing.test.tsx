import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { printPage, sharePage } from '@/platform/printing';

const mockFiles = new Set<string>();
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => (mockFiles.add('cache/Print/1.pdf'), { uri: 'cache/Print/1.pdf' }),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: function File(...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      get exists() {
        return mockFiles.has(uri);
      },
      delete: () => mockFiles.delete(uri),
      move: async (target: { uri: string }) => mockFiles.delete(uri) && mockFiles.add(target.uri),
    };
  },
}));

test('closing the print sheet is no failure, and a printer’s fault is', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(printPage('<p>')).resolves.toBeUndefined();
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('No paper'));
  await expect(printPage('<p>')).rejects.toThrow('No paper');
});

test('a shared page does not stay on the phone', async () => {
  jest.useFakeTimers();
  await sharePage('<p>', 'wifi-sign');
  expect(shareAsync).toHaveBeenCalledWith('cache/wifi-sign.pdf', expect.anything());
  expect([...mockFiles]).toEqual(['cache/wifi-sign.pdf']);
  jest.runAllTimers();
  expect([...mockFiles]).toEqual([]);
});
