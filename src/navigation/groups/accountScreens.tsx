import {AccountScreen} from '../../screens/Account/AccountScreen';
import {ChangeEmailScreen} from '../../screens/Account/ChangeEmailScreen';
import {ChangePasswordScreen} from '../../screens/Account/ChangePasswordScreen';
import {ConfirmEmailScreen} from '../../screens/Account/ConfirmEmailScreen';
import {DeleteAccountScreen} from '../../screens/Account/DeleteAccountScreen';
import {EditProfileScreen} from '../../screens/Account/EditProfileScreen';
import {ContactSupportScreen} from '../../screens/Help/ContactSupportScreen';
import {HelpScreen} from '../../screens/Help/HelpScreen';
import {LegalDocumentScreen} from '../../screens/Help/LegalDocumentScreen';
import {SettingsScreen} from '../../screens/Settings/SettingsScreen';
import {VoiceSettingsScreen} from '../../screens/Settings/VoiceSettingsScreen';
import {RootStack} from '../RootStack';

export type AccountParamList = {
  Account: undefined;
  EditProfile: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: {email: string};
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Settings: undefined;
  VoiceSettings: undefined;
  Help: undefined;
  ContactSupport: undefined;
  LegalDocument: {document: 'terms' | 'privacy' | 'credits'};
};

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
    <RootStack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
    <RootStack.Screen name="Help" component={HelpScreen} />
    <RootStack.Screen name="ContactSupport" component={ContactSupportScreen} />
    <RootStack.Screen name="LegalDocument" component={LegalDocumentScreen} />
  </RootStack.Group>
);
