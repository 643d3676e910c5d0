import { defineConfig } from '@prisma/orm-postgres/config';
import { definePrismaConfig } from 'prisma/config';

export default definePrismaConfig({
  skills: { check: false },
  orm: defineConfig({
    contract: './src/db/schema/*.prisma',
    output: './src/db/generated',
    db: { connection: process.env.DATABASE_URL },
  }),
});
