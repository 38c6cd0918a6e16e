import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStorage } from '../storage.js';

export const phoneStorage = createStorage(AsyncStorage);
