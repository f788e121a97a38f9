import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchInTime } from './deadline';
import { serverAddress } from './server-address';

export interface DemoAccount {
  kind: 'member' | 'premium' | 'admin';
  email: string;
  password: string;
}

export interface ServerConfig {
  supabaseUrl: string;
  publishableKey: string;
  giphyKey?: string;
  /** No outside host may be called, not even for map tiles. */
  offline?: boolean;
  demo?: { accounts: DemoAccount[] } | null;
}

const STORAGE_KEY = 'server-config';
const TIMEOUT = 5000;
let loading: Promise<ServerConfig> | undefined;
let loaded: ServerConfig | undefined;

async function load(): Promise<ServerConfig> {
  try {
    const response = await fetchInTime(`${serverAddress}/config.json`, {}, TIMEOUT);
    if (!response.ok) throw new Error(`config.json answered ${response.status}.`);
    const config = await response.json();
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(config));
    return config;
  } catch (error) {
    const lastKnown = await AsyncStorage.getItem(STORAGE_KEY);
    if (lastKnown) return JSON.parse(lastKnown);
    loading = undefined;
    throw error;
  }
}

export const getServerConfig = () => (loading ??= load().then((config) => (loaded = config)));
export const loadedServerConfig = () => loaded;
