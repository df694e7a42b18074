"""Road reports: police, crashes, hazards and stopped vehicles."""
