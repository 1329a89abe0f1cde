import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {object} from 'yup';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FocusedStatusBar} from '../../components/FocusedStatusBar';
import {Column} from '../../components/Layout';
import {Logo} from '../../components/Logo';
import {Notice} from '../../components/Notice';
import {useRuntime} from '../../core/contexts';
import {useForm} from '../../hooks/useForm';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import type {RootScreenProps} from '../../navigation/types';
import {BRAND_COLORS} from '../../theme/colors';
import {emailSchema, passwordSchema} from '../../utils/validation';
import {CredentialFields} from './CredentialFields';
import {WelcomeArtwork} from './WelcomeArtwork';

const signInSchema = object({email: emailSchema, password: passwordSchema});

export function WelcomeScreen({navigation}: RootScreenProps<'Welcome'>) {
  const {t} = useTranslation();
  const {auth, adapters} = useRuntime();
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const form = useForm({
    initialValues: {email: '', password: ''},
    validationSchema: signInSchema,
    onSubmit: credentials => auth.signIn(credentials),
  });
  const {email} = form.values;
  const {isExpired, isDeleted} = auth.store.getState();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar isOnDark />
      <adapters.Gradient
        colors={[BRAND_COLORS.navy, BRAND_COLORS.blue, BRAND_COLORS.sky]}
        locations={[0.35, 0.68, 1]}
        style={StyleSheet.absoluteFill}
      />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          {paddingTop: insets.top, paddingBottom: insets.bottom},
        ]}>
        <Column gap={8} style={isShortWindow ? styles.compactIntroduction : styles.introduction}>
          <Logo size={36} />
          <AppText
            variant="headline"
            color="white"
            maxFontSizeMultiplier={1.1}
            style={!isShortWindow && styles.largeHeadline}>
            {t('welcome.headline')}
          </AppText>
          <AppText color="white">{t('welcome.tagline')}</AppText>
        </Column>
        {!isShortWindow && <WelcomeArtwork />}
        <Card style={styles.card}>
          {isDeleted && <Notice icon="account-off-outline" message={t('deleteAccount.erased')} />}
          {isExpired && !isDeleted && (
            <Notice icon="lock-clock" message={t('welcome.sessionExpired')} />
          )}
          <CredentialFields form={form} />
          <Button
            label={t('welcome.signIn')}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
          <Button
            label={t('welcome.createAccount')}
            variant="secondary"
            onPress={() => navigation.navigate('CreateAccount', {email})}
          />
          <Button
            label={t('welcome.forgotPassword')}
            variant="text"
            isCompact
            onPress={() => navigation.navigate('ResetPassword', {email})}
            style={styles.resetButton}
          />
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {flexGrow: 1, justifyContent: 'space-between'},
  compactIntroduction: {paddingHorizontal: 20, paddingVertical: 12},
  introduction: {paddingHorizontal: 28, paddingTop: 32},
  largeHeadline: {marginTop: 16, fontSize: 34, lineHeight: 42, letterSpacing: -1.2},
  card: {margin: 16, marginTop: 0},
  resetButton: {marginVertical: -8},
});
