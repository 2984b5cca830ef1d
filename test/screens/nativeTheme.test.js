import { execSync } from 'node:child_process';
import { act, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
// NativeWind registers the core components by itself, except under Jest.
import 'react-native-css-interop/dist/runtime/components';
import { renderApp } from '../renderApp';

// The browser reads the CSS itself, so only this shows that classes work on a phone.
const compileNativeStyles = () =>
  cssToReactNativeRuntime(
    execSync('npx tailwindcss -i global.css', {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    }),
    { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] },
  );

const styles = compileNativeStyles();

beforeAll(() => StyleSheet.registerCompiled(styles));

test.each([
  ['light', '#14201a', '#2a6b3f'],
  ['dark', '#f1f5f4', '#74d28c'],
])(
  'classes resolve to the %s theme',
  async (themeName, inkColor, primaryColor) => {
    await renderApp();

    act(() => colorScheme.set(themeName));

    expect(screen.getByText('Alarms')).toHaveStyle({
      color: inkColor,
      fontFamily: 'RedditSans-Bold',
      fontSize: 32,
      lineHeight: 38,
    });
    expect(screen.getByRole('button', { name: 'Create' })).toHaveStyle({
      backgroundColor: primaryColor,
      minHeight: 54,
    });
  },
);
