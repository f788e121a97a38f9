import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/platform/session';
import { AircraftIllustration } from '@/ui/aircraft-illustration';
import { Button } from '@/ui/button';
import { Logo } from '@/ui/logo';
import { Photo } from '@/ui/photo';
import { Screen } from '@/ui/screen';
import { optionsOf, Segmented } from '@/ui/segmented';
import { HStack, VStack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { NEW_PASSWORD_PATH } from './auth';
import { DemoEntry } from './demo-entry';
import { LegalLinks } from './legal-links';
import { CodeForm, MailRequestForm } from './mail-forms';
import { safePath } from './next-path';
import { Onward } from './onward';
import { SignInForm, SignUpForm, type MailStep } from './password-forms';
import { useTexts } from './texts';

const MODES = ['signIn', 'signUp'] as const;
const HERO = { typeIcao: 'B744', sky: 'evening', phase: 'takeoff', width: 880, height: 400 } as const;

export function SignInScreen() {
  const t = useTexts();
  const next = safePath(useLocalSearchParams().next);
  const signedIn = useSession((session) => session.status === 'signedIn');
  const [mode, setMode] = useState<(typeof MODES)[number]>('signIn');
  const [mail, setMail] = useState<MailStep>();
  const Form = mode === 'signIn' ? SignInForm : SignUpForm;

  if (signedIn) return <Onward next={mail?.kind === 'recovery' ? NEW_PASSWORD_PATH : next} />;
  return (
    <Screen title={t('signIn')} header={null} width="form">
      <Photo
        aspectRatio={2.2}
        radius="sheet"
        fallback={<AircraftIllustration {...HERO} />}
        style={styles.hero}
      >
        <HStack style={styles.brand}>
          <Logo size={28} />
          <Text variant="headline" color="onPhoto" maxFontSizeMultiplier={1}>
            Spotter
          </Text>
        </HStack>
      </Photo>
      <VStack gap="xs">
        <Text variant="title" role="heading">
          {t('claim')}
        </Text>
        <Text color="muted">{t('pitch')}</Text>
      </VStack>
      {mail ? (
        <>
          {mail.sent ? (
            <CodeForm step={mail} next={next} />
          ) : (
            <MailRequestForm step={mail} next={next} onSent={setMail} />
          )}
          <Button variant="text" label={t('backToSignIn')} onPress={() => setMail(undefined)} />
        </>
      ) : (
        <>
          <DemoEntry />
          <Segmented options={optionsOf(MODES, t)} value={mode} onChange={setMode} />
          <Form next={next} onMailStep={setMail} />
        </>
      )}
      <VStack style={styles.legal}>
        <LegalLinks />
      </VStack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: space.md },
  brand: { padding: space.md },
  legal: { marginTop: 'auto' },
});
