import { readFileSync } from 'node:fs';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { pickFile } from '@/lib/attachments/pick';
import { fill, openApp, tap } from './support/app';
import { signIn, withServer } from './support/server';

// A file's address states its size: in pixels for a picture, in bytes for a document.
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: function (uri: string) {
    return { size: parseInt(uri.replace('file:///', '')) };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri: string) {
      let [width, height] = uri.match(/\d+/g)!.map(Number) as [number, number];
      const release = () => undefined;
      return {
        release,
        resize(to: { width?: number; height?: number }) {
          const scale = to.width ? to.width / width : to.height! / height;
          [width, height] = [width * scale, height * scale];
        },
        renderAsync: async () => ({
          width,
          height,
          release,
          saveAsync: async ({ format }: { format: string }) => ({
            uri: `file:///${width}x${height}.${format}`,
          }),
        }),
      };
    },
  },
}));

withServer();

const picks = (picker: unknown, asset: object | null) =>
  (picker as jest.Mock<() => Promise<unknown>>).mockResolvedValue({
    canceled: !asset,
    assets: asset && [asset],
  });
const allowCamera = (granted: boolean) =>
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted } as any);

beforeEach(() => void allowCamera(true));

test.each([
  ['4000x3000.heic', '1600x1200.jpeg'],
  ['3000x4000.jpg', '1200x1600.jpeg'],
  ['800x600.png', '800x600.jpeg'],
])('a photo of %s is sent as %s', async (picked, sent) => {
  picks(launchImageLibraryAsync, { uri: `file:///${picked}` });
  expect(await pickFile('gallery')).toMatchObject({
    uri: `file:///${sent}`,
    type: 'photo',
    mediaType: 'image/jpeg',
  });
});

test('a report may be exactly 10 MB, and a picture of one is resized too', async () => {
  picks(getDocumentAsync, { uri: 'file:///10485760.pdf', name: 'scan.pdf', mimeType: 'application/pdf' });
  expect(await pickFile('report')).toMatchObject({ uri: 'file:///10485760.pdf', type: 'report' });
  picks(getDocumentAsync, { uri: 'file:///10485761.pdf', name: 'scan.pdf', mimeType: 'application/pdf' });
  await expect(pickFile('report')).rejects.toThrow('over 10 MB');
  picks(getDocumentAsync, { uri: 'file:///3200x1600.png', name: 'scan.png', mimeType: 'image/png' });
  expect(await pickFile('report')).toMatchObject({ uri: 'file:///1600x800.jpeg', type: 'report' });
});

test('backing out of a picker attaches nothing', async () => {
  picks(launchCameraAsync, null);
  expect(await pickFile('camera')).toBeUndefined();
});

test('a refused camera is explained; once allowed, its photo is uploaded and answered', async () => {
  // The phone streams the file that a part names. Here the app's icon is sent in its place.
  const append = jest.spyOn(FormData.prototype, 'append');
  axios.interceptors.request.use((request) => {
    if (!(request.data instanceof FormData)) return request;
    request.headers.setContentType('multipart/form-data; boundary=edge');
    request.data = Buffer.concat([
      Buffer.from('--edge\r\nContent-Disposition: form-data; name="file"; filename="photo.jpg"\r\n\r\n'),
      readFileSync(require.resolve('../assets/icon.png')),
      Buffer.from('\r\n--edge--\r\n'),
    ]);
    return request;
  });

  await openApp(await signIn('+918123456789'));
  await tap(/^Ask Assistant/);
  allowCamera(false);
  await tap('Take a photo');
  await screen.findByText(/The camera is not allowed/);

  allowCamera(true);
  picks(launchCameraAsync, { uri: 'file:///4000x3000.jpg' });
  await tap('Take a photo');
  await screen.findByRole('button', { name: 'Remove attachment' });
  await fill('Message', 'what is this leak?');
  await tap('Send');

  await screen.findByText(/What colour is the fluid/);
  expect(screen.getByLabelText('Your photo')).toBeTruthy();
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///1600x1200.jpeg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
});
