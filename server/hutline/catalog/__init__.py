"""The trek catalogue: its tables, HTTP views, importer and commands."""
