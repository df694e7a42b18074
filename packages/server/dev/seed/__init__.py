"""The sample family and their friends, with the test logins."""
