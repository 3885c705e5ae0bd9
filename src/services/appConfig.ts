import Constants from 'expo-constants';
import * as v from 'valibot';

const appConfigSchema = v.object({
  backendUrl: v.pipe(v.string(), v.regex(/^https?:\/\/[^\s/]\S*$/)),
  openMeteoApiKey: v.optional(v.string()),
});

export type AppConfig = v.InferOutput<typeof appConfigSchema>;

/** Reads the values that app.config.ts takes from the environment. Throws if one is invalid. */
export function readAppConfig(): AppConfig {
  const result = v.safeParse(appConfigSchema, Constants.expoConfig?.extra);
  if (result.success) return result.output;
  throw new Error(
    `expoConfig.extra is invalid. Check BACKEND_URL and OPEN_METEO_API_KEY in .env.\n${v.summarize(result.issues)}`,
  );
}
