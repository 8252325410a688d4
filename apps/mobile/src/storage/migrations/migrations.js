// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial_schema.sql';
import m0001 from './0001_capture_state_and_alternatives.sql';
import m0002 from './0002_note_image_path.sql';
import m0003 from './0003_chat_answers.sql';
import m0004 from './0004_capture_pages.sql';
import m0005 from './0005_tax_and_tag.sql';
import m0006 from './0006_history_columns.sql';
import m0007 from './0007_pending_reason_index.sql';
import m0008 from './0008_search_index.sql';
import m0009 from './0009_last_to_do_date.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007,
m0008,
m0009
    }
  }
  