import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The documents picker's answer, or null if the user closed its sheet. */
export const unlessBackedOut = <Answer>(sheet: Promise<Answer>): Promise<Answer | null> =>
  sheet.catch((error: unknown) => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  });
