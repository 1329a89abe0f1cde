import {ExportDataScreen} from '../../screens/Imports/ExportDataScreen';
import {ImportFilesScreen} from '../../screens/Imports/ImportFilesScreen';
import {ImportReportScreen} from '../../screens/Imports/ImportReportScreen';
import type {FileImport} from '../../services/api/imports.api';
import {RootStack} from '../RootStack';

export type ImportParamList = {
  /** `fileUri` is a file that another app has handed over. */
  ImportFiles: {fileUri?: string} | undefined;
  /** A finished import with at least one item. */
  ImportReport: {fileImport: FileImport};
  ExportData: undefined;
};

export const importScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ImportFiles" component={ImportFilesScreen} />
    <RootStack.Screen name="ImportReport" component={ImportReportScreen} />
    <RootStack.Screen name="ExportData" component={ExportDataScreen} />
  </RootStack.Group>
);
