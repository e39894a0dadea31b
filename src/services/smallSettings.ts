import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SmallSettings } from '../types/device';

export const smallSettings: SmallSettings = AsyncStorage;
