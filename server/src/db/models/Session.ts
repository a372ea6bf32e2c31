import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class Session extends Model<
  InferAttributes<Session>,
  InferCreationAttributes<Session>
> {
  declare tokenHash: string;
  declare userId: string;
  declare lastUsedAt: Date;
}

export function initSession(sequelize: Sequelize): void {
  Session.init(
    {
      tokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      lastUsedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sessions' },
  );
}
