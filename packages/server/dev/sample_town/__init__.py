"""The made-up town of Belrive, which development and the tests use as their region."""
