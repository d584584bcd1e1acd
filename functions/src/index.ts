import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { createChatModel } from './adapters/chatModel';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createFunctions } from './createFunctions';
import type { Dependencies } from './dependencies';
import { readSettings, SECRETS } from './settings';

const MODEL_TIMEOUT_MS = 20_000;
/** Bounds the bill under a flood of requests. */
const MAX_INSTANCE_COUNT = 20;

function createProductionDependencies(): Dependencies {
  const settings = readSettings();
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    sendEmail: createSmtpMailer({
      host: settings.SMTP_HOST,
      port: settings.SMTP_PORT,
      fromAddress: settings.SMTP_FROM_ADDRESS,
      credentials: { user: settings.SMTP_USER, password: settings.SMTP_PASSWORD },
    }),
    completeChat: createChatModel({
      url: settings.MODEL_URL,
      apiKey: settings.MODEL_API_KEY,
      modelName: settings.MODEL_NAME,
      timeoutMs: MODEL_TIMEOUT_MS,
    }),
    settings: {
      storeBaseUrl: settings.STORE_BASE_URL,
      hashSecret: settings.HASH_SECRET,
      modelProviderName: settings.MODEL_PROVIDER_NAME,
    },
  };
}

let dependencies: Dependencies;
onInit(() => {
  dependencies = createProductionDependencies();
});

export = createFunctions(() => dependencies, { secrets: SECRETS, maxInstances: MAX_INSTANCE_COUNT });
