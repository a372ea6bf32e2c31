import {
  DataTypes,
  Model,
  type InferAttributes,
  type InferCreationAttributes,
  type Sequelize,
} from 'sequelize';

export class AppliedEdit extends Model<
  InferAttributes<AppliedEdit>,
  InferCreationAttributes<AppliedEdit>
> {
  declare userId: string;
  declare recordId: string;
  declare editId: string;
  declare appliedAt: Date;
}

export function initAppliedEdit(sequelize: Sequelize): void {
  AppliedEdit.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      recordId: { type: DataTypes.UUID, primaryKey: true },
      editId: { type: DataTypes.UUID, primaryKey: true },
      appliedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'applied_edits' },
  );
}
