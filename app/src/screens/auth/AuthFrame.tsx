import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import logo from '../../assets/logo.png';
import {Text} from '../../components';
import {size, space} from '../../theme';

/** The narrow column, under the product's name, of the screens before a stall is open. */
export function AuthFrame({children}: PropsWithChildren) {
  const {t} = useTranslation();
  return (
    <SafeAreaView role="main" edges={['top', 'bottom']} style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}>
        <View style={styles.brand}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <Text role="heading" size="figure" bold tone="accent">
            {t('common.appName')}
          </Text>
          <Text size="small" tone="muted" align="center">
            {t('auth.tagline')}
          </Text>
        </View>
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1},
  column: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    padding: space.md,
    gap: space.md,
  },
  brand: {alignItems: 'center', marginTop: '10%', marginBottom: space.lg},
  logo: {width: 72, height: 72, marginBottom: space.sm},
});
