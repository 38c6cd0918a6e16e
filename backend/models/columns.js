import { DataTypes } from 'sequelize';

/** A table's primary key, or one part of it. */
export const key = (type) => ({ type, primaryKey: true });

export const randomKey = () => ({ ...key(DataTypes.UUID), defaultValue: DataTypes.UUIDV4 });
