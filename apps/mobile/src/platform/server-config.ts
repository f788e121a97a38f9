import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverAddress } from './server-address';

export interface DemoAccount {
  kind: 'member' | 'premium' | 'admin';
  email: string;
  password: string;
}

export interface ServerConfig {
  supabaseUrl: string;
  publishableKey: string;
  /** No outside host may be called, not even for map tiles. */
  offline?: boolean;
  demo?: { accounts: DemoAccount[] } | null;
}

const STORAGE_KEY = 'server-config';
const TIMEOUT = 5000;
let loading: Promise<ServerConfig> | undefined;

async function load(): Promise<ServerConfig> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT);
  try {
    const response = await fetch(`${serverAddress}/config.json`, { signal: controller.signal });
    if (!response.ok) throw new Error(`config.json answered ${response.status}.`);
    const config = await response.json();
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(config));
    return config;
  } catch (error) {
    const lastKnown = await AsyncStorage.getItem(STORAGE_KEY);
    if (lastKnown) return JSON.parse(lastKnown);
    loading = undefined;
    throw error;
  } finally {
    clearTimeout(timer);
  }
}

export const getServerConfig = () => (loading ??= load());
