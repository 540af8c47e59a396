import { lightFormat } from 'date-fns/lightFormat';

export const timeOfDay = (at: number): string => lightFormat(at, 'H:mm');
