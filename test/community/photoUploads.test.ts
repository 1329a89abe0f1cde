import {listPendingPhotos} from '../../src/services/database/photoQueries';
import {HttpError} from '../support/InMemoryServer';
import {startPhone} from '../support/testPhone';

const UPLOAD_ENDPOINT = 'POST /photos';

async function addPhotoOffline() {
  const phone = await startPhone();
  phone.server.setHandler(UPLOAD_ENDPOINT, () => null);
  const workoutId = await phone.createWorkout({privacy: 'public'});
  phone.adapters.networkStatus.setOnline(false);
  await phone.services.photos.addPhotos(workoutId, ['anBlZw==']);
  return {phone, workoutId};
}

async function reconnectPhone({adapters, services}) {
  adapters.networkStatus.setOnline(true);
  await services.workoutSync.syncWorkouts();
  await services.photos.uploadPhotos();
}

it('uploads a photo that was added offline once, after a restart', async () => {
  const {phone, workoutId} = await addPhotoOffline();
  await phone.restartApp();

  await reconnectPhone(phone);

  expect(phone.server.listRequests(UPLOAD_ENDPOINT)).toMatchObject([
    {body: {workoutId, data: 'anBlZw=='}},
  ]);
});

it('does not upload the photo of a deleted workout', async () => {
  const {phone, workoutId} = await addPhotoOffline();
  await phone.services.workouts.deleteWorkout(workoutId);

  await reconnectPhone(phone);

  expect(phone.server.listRequests(UPLOAD_ENDPOINT)).toEqual([]);
});

it('holds a photo back until the edit that makes its workout private has arrived', async () => {
  const {phone, workoutId} = await addPhotoOffline();
  await phone.services.workouts.updateWorkout(workoutId, {privacy: 'private'});
  phone.server.setHandler('POST /workouts/sync', () => Promise.reject(new HttpError(503)));

  await reconnectPhone(phone);

  expect(phone.server.listRequests(UPLOAD_ENDPOINT)).toEqual([]);
});

it('keeps a refused photo with the reason', async () => {
  const {phone} = await addPhotoOffline();
  phone.server.setHandler(UPLOAD_ENDPOINT, () =>
    Promise.reject(new HttpError(409, 'storage_quota_exceeded')),
  );

  await reconnectPhone(phone);

  expect(await listPendingPhotos(phone.services.database)).toMatchObject([
    {errorCode: 'storage_quota_exceeded'},
  ]);
});
