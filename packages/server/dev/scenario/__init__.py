"""One family's use of every HTTP operation, which a benchmark times and the tests mutate."""
