/** SQL for a column of an item's main file: its original, or else its largest file. */
export function createMainFileSql(columnSql: string, itemIdSql: string): string {
  return `(SELECT ${columnSql} FROM exported_files CROSS JOIN directory_paths ON directory_paths.id = directory_id
    WHERE exported_files.item_id = ${itemIdSql} AND state <> 'reserved'
    ORDER BY kind IN ('photo', 'video') DESC, byte_size DESC LIMIT 1)`;
}

export const RELATIVE_PATH_SQL = `relative_path || '/' || file_name`;
