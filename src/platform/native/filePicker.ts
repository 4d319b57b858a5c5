import { format } from 'date-fns/format';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import type { FilePicker, PickResult } from '../filePicker';
import type { LocalFile } from '../fileStore';
import { getJpegName, isPhotoType, limitPhotoSize, PHOTO_QUALITY } from '../photoConversion';
import { moveToTemporaryDirectory } from './filePaths';

/** Decoding applies the EXIF orientation, and encoding drops all metadata, location included. */
async function convertToJpeg(uri: string, name: string): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const original = await context.renderAsync();
  const resized = await context.resize(limitPhotoSize(original)).renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
  [resized, original, context].forEach((nativeObject) => nativeObject.release());

  new File(uri).delete();
  return moveToTemporaryDirectory({
    uri: jpeg.uri,
    name: getJpegName(name),
    mimeType: 'image/jpeg',
  });
}

function importPhoto({ uri, fileName }: ImagePicker.ImagePickerAsset): Promise<LocalFile> {
  return convertToJpeg(uri, fileName ?? format(new Date(), "'IMG_'yyyyMMdd_HHmmss"));
}

function importDocument(document: DocumentPickerAsset): Promise<LocalFile> {
  const { uri, name, mimeType = 'application/octet-stream' } = document;
  return isPhotoType(mimeType)
    ? convertToJpeg(uri, name)
    : moveToTemporaryDirectory({ uri, name, mimeType });
}

/** Imports one asset at a time: a decoded 48-megapixel photo takes about 200 MB. */
async function importAssets<Asset>(
  assets: Asset[] | null,
  importAsset: (asset: Asset) => Promise<LocalFile>,
): Promise<PickResult> {
  if (!assets) {
    return { status: 'cancelled' };
  }
  const files: LocalFile[] = [];
  for (const asset of assets) {
    files.push(await importAsset(asset));
  }
  return { status: 'picked', files };
}

export const filePicker: FilePicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: 'denied' };
    }
    const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
    // The camera's file name is a UUID, so the photo is named after the time instead.
    return importAssets(assets, (asset) => importPhoto({ ...asset, fileName: null }));
  },

  // Both systems' photo pickers run outside the app and need no permission.
  async pickPhotos({ maxCount }) {
    const { assets } = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return importAssets(assets, importPhoto);
  },

  async pickDocuments({ mimeTypes, allowsMultiple }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, multiple: allowsMultiple });
    return importAssets(assets, importDocument);
  },

  openSettings: () => Linking.openSettings(),
};
