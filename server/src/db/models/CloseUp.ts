import type { CloseUp as CloseUpReply } from '@foldline/contract';
import {
  DataTypes,
  Model,
  type CreationOptional,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';
import type { Mark } from '../../catalog/marks/types';

export class CloseUp extends Model<
  InferAttributes<CloseUp>,
  InferCreationAttributes<CloseUp>
> {
  /** The key of its image. */
  declare id: string;
  declare userId: string;
  declare status: CloseUpReply['status'];
  declare marks: CreationOptional<Mark[]>;
}

export function initCloseUp(sequelize: Sequelize): void {
  CloseUp.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      userId: DataTypes.UUID,
      status: DataTypes.TEXT,
      marks: DataTypes.JSONB,
    },
    { sequelize, tableName: 'close_ups' },
  );
}
