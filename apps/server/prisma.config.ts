import { defineConfig } from '@prisma/orm-postgres/config';
import { definePrismaConfig } from 'prisma/config';

export default definePrismaConfig({
  orm: defineConfig({
    contract: './src/db/schema/*.prisma',
    output: './src/db/generated',
    db: { connection: process.env.DATABASE_URL },
  }),
});
