#!/usr/bin/env node
import '../server/src/cli.js';
