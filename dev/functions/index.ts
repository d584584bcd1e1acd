import { createChatModel } from '@freguesia/functions/src/adapters/chatModel';
import { createSmtpMailer } from '@freguesia/functions/src/adapters/smtpMailer';
import { createFunctions } from '@freguesia/functions/src/createFunctions';
import type { Dependencies } from '@freguesia/functions/src/dependencies';
import { onInit } from 'firebase-functions/core';
import { DEV_PORTS, LOOPBACK_HOST } from '../devSettings';
import { getAdminServices } from '../testing/adminServices';
import { buildDevFunctionSettings } from './devFunctionSettings';

// The CLI loads this file once without the parent's environment, to discover the functions.
process.env.METADATA_SERVER_DETECTION = 'none';

function createDevDependencies(): Dependencies {
  return {
    ...getAdminServices(),
    clock: Date,
    sendEmail: createSmtpMailer({ host: LOOPBACK_HOST, port: DEV_PORTS.smtp, fromAddress: 'freguesia@example.com' }),
    completeChat: createChatModel({
      url: `http://${LOOPBACK_HOST}:${DEV_PORTS.model}/v1/chat/completions`,
      apiKey: 'development-only-api-key',
      modelName: 'stand-in',
      timeoutMs: 20_000,
    }),
    settings: buildDevFunctionSettings(process.env.DEV_PUBLIC_HOST ?? LOOPBACK_HOST),
  };
}

let dependencies: Dependencies;
onInit(() => {
  dependencies = createDevDependencies();
});

export = createFunctions(() => dependencies);
