import { CamelCasePlugin, type PluginTransformResultArgs } from 'kysely';
import type pg from 'pg';

/** Kysely's plugin copies each row to rename its keys. This one renames a result's columns before its rows arrive. */
class ColumnNames extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs) {
    return result;
  }

  renameOn({ connection }: pg.Client) {
    connection.prependListener('rowDescription', ({ fields }: { fields: pg.FieldDef[] }) => {
      for (const field of fields) field.name = this.camelCase(field.name);
    });
  }
}

export const columnNames = new ColumnNames();
