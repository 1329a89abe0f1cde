import {loadNativeAdapters} from './nativeModules';

it('returns one picked photo as a list', async () => {
  const {adapters, RNCImageCropPicker} = loadNativeAdapters();
  RNCImageCropPicker.openPicker.mockResolvedValue({data: 'anBlZw=='});

  expect(await adapters.images.pickPhotos(1)).toEqual(['anBlZw==']);
});

it('returns no photo when the user cancels', async () => {
  const {adapters, RNCImageCropPicker} = loadNativeAdapters();
  RNCImageCropPicker.openPicker.mockRejectedValue({code: 'E_PICKER_CANCELLED'});

  expect(await adapters.images.pickPhotos(4)).toEqual([]);
});

it('shares a drawing as a PNG file', async () => {
  const {adapters, RNShare} = loadNativeAdapters();

  await adapters.images.shareDrawing({toDataURL: onRendered => onRendered('cG5n')});

  expect(JSON.stringify(RNShare.open.mock.calls)).toContain('file:///caches/waypace-workout.png');
});
