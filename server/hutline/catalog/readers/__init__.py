"""One reader for each file of a route directory."""
