import { createDevice } from '@/services/device';

// A phone's picker gives no content, only a copy in the app's cache.
const mockCache = new Map();
let mockChosen;
jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    if (!mockChosen) return { canceled: true, assets: null };
    const uri = 'file:///cache/DocumentPicker/1.csv';
    mockCache.set(uri, btoa(mockChosen));
    return { canceled: false, assets: [{ uri, name: 'book.csv', size: mockChosen.length }] };
  },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    return { base64: async () => mockCache.get(await uri), delete: () => mockCache.delete(uri) };
  },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));

test.each([
  ['Name', { name: 'book.csv', base64: 'TmFtZQ==' }],
  ['Name,Balance', { name: 'book.csv', base64: null }],
  [null, null],
])('picking %p leaves no copy on the phone', async (content, expected) => {
  mockChosen = content;
  expect(await createDevice().pickSpreadsheet(10)).toEqual(expected);
  expect(mockCache.size).toBe(0);
});
