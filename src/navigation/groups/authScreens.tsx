import {CreateAccountScreen} from '../../screens/Welcome/CreateAccountScreen';
import {WelcomeScreen} from '../../screens/Welcome/WelcomeScreen';
import {RootStack} from '../RootStack';

export type AuthParamList = {
  Welcome: undefined;
  CreateAccount: {email: string};
  ResetPassword: {email: string};
};

export const authScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="CreateAccount" component={CreateAccountScreen} />
  </RootStack.Group>
);
