import {LegalDocumentScreen} from '../../screens/Help/LegalDocumentScreen';
import {NewPasswordScreen} from '../../screens/ResetPassword/NewPasswordScreen';
import {ResetPasswordScreen} from '../../screens/ResetPassword/ResetPasswordScreen';
import {CreateAccountScreen} from '../../screens/Welcome/CreateAccountScreen';
import {WelcomeScreen} from '../../screens/Welcome/WelcomeScreen';
import {RootStack} from '../RootStack';

export type AuthParamList = {
  Welcome: undefined;
  CreateAccount: {email: string};
  ResetPassword: {email: string};
  NewPassword: {email: string};
  ClaimEmail: {email: string};
};

export const authScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <RootStack.Screen name="NewPassword" component={NewPasswordScreen} />
    <RootStack.Screen name="ClaimEmail" component={NewPasswordScreen} />
    <RootStack.Screen name="LegalDocument" component={LegalDocumentScreen} />
  </RootStack.Group>
);
