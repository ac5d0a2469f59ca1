import { z } from 'zod';

import { defineDeviceValue } from '@/lib/storage/storedValue';

export const usesFakeMediaStore = defineDeviceValue('dev/usesFakeMediaStore', z.boolean(), false);
export const failsUploads = defineDeviceValue('dev/failsUploads', z.boolean(), false);
