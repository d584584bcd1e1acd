// Lets this file import other TypeScript files.
import 'tsx/cjs';
import { buildAppConfig, ICONS_DIRECTORY } from '@freguesia/mobile/app.config';
import type { ExpoConfig } from 'expo/config';

// With its own identity, a development build installs beside the released app.
const config: ExpoConfig = {
  ...buildAppConfig({ name: 'Freguesia Dev', applicationId: 'br.com.freguesia.app.dev', scheme: 'freguesia-dev' }),
  platforms: ['android', 'ios', 'web'],
  web: { output: 'single', lang: 'pt-BR', favicon: `${ICONS_DIRECTORY}/icon.png` },
};

export default config;
