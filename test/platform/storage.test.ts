import {createModule, loadNativeAdapters} from './nativeModules';

describe('SQLite', () => {
  function loadDatabase() {
    const native = loadNativeAdapters();
    const connection = createModule({getDbPath: () => '/Library/waypace.sqlite'});
    native.sqlite.open.mockReturnValue(connection);
    return {...native, connection};
  }

  it('returns rows as arrays', async () => {
    const {adapters, connection} = loadDatabase();
    connection.executeRaw.mockResolvedValue({rawRows: [[7]], columnNames: ['value']});

    const executeSql = await adapters.sqlite.openDatabase('waypace.sqlite');

    expect(await executeSql('select ?', [7])).toEqual([[7]]);
  });

  it('keeps the database and its log out of backups', async () => {
    const {adapters, AppSystem} = loadDatabase();

    await adapters.sqlite.openDatabase('waypace.sqlite');

    expect(AppSystem.excludeFromBackup.mock.calls.flat()).toEqual([
      '/Library/waypace.sqlite',
      '/Library/waypace.sqlite-wal',
      '/Library/waypace.sqlite-shm',
    ]);
  });

  it('opens a new connection after a deletion', async () => {
    const {adapters, sqlite} = loadDatabase();
    await adapters.sqlite.openDatabase('waypace.sqlite');
    await adapters.sqlite.deleteDatabase('waypace.sqlite');

    await adapters.sqlite.openDatabase('waypace.sqlite');

    expect(sqlite.open).toHaveBeenCalledTimes(2);
  });
});

describe('files', () => {
  const FILE = {name: 'Evening run.gpx', mimeType: 'application/gpx+xml'};

  it('picks nothing when the picker is cancelled', async () => {
    const {adapters, RNDocumentPicker} = loadNativeAdapters();
    RNDocumentPicker.pick.mockRejectedValue(
      Object.assign(new Error('cancelled'), {code: 'OPERATION_CANCELED'}),
    );

    expect(await adapters.files.pickFiles()).toEqual([]);
  });

  it('picks a file with its name and size', async () => {
    const {adapters, RNDocumentPicker} = loadNativeAdapters();
    RNDocumentPicker.pick.mockResolvedValue([{uri: 'content://1', name: 'run.fit', size: 9}]);

    expect(await adapters.files.pickFiles()).toMatchObject([{name: 'run.fit', sizeBytes: 9}]);
  });

  it('shares a text file whose name has a space, and accepts a dismissal', async () => {
    const {adapters, RNShare} = loadNativeAdapters();

    await adapters.files.shareTextFile(FILE, '<gpx/>');

    expect(JSON.stringify(RNShare.open.mock.calls)).toContain('file:///caches/Evening%20run.gpx');
  });

  it('deletes only the shared files from the cache', async () => {
    const {adapters, ReactNativeFs} = loadNativeAdapters();
    ReactNativeFs.readDir.mockResolvedValue([
      {name: 'waypace-2026-05-04.zip'},
      {name: 'http-cache'},
    ]);

    await adapters.files.deleteSharedFiles();

    expect(ReactNativeFs.unlink.mock.calls).toEqual([['/caches/waypace-2026-05-04.zip']]);
  });

  it('does not share an error page as a download', async () => {
    const {adapters, ReactNativeFs} = loadNativeAdapters();
    ReactNativeFs.downloadFile.mockResolvedValue({statusCode: 401});

    const sharing = adapters.files.shareDownloadedFile(FILE, {url: 'https://api.example.com/1'});

    await expect(sharing).rejects.toThrow('got 401');
  });
});
