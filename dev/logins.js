export const seedLogins = async () => [];
