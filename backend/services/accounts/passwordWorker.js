import bcrypt from 'bcryptjs';

const COST = 10;

export const hash = (password) => bcrypt.hashSync(password, COST);

export const compare = ({ password, passwordHash }) => {
  if (passwordHash) return bcrypt.compareSync(password, passwordHash);
  // Having nothing to compare with takes as long as a wrong guess.
  hash(password);
  return false;
};
