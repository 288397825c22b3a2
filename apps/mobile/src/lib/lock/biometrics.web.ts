export const findBiometrics = async (): Promise<string | null> => null;
export const passesBiometrics = async () => false;
