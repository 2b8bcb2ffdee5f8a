export interface AppConfig {
  firebase: {
    options: { apiKey: string; projectId: string };
    functionsRegion: string;
  };
}
