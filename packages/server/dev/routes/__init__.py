"""Routes for the preview's panel and the e2e tests."""
