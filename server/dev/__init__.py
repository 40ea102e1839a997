"""Development entry point, stand-ins and demo data. No release imports this."""
