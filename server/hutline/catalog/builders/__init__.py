"""Turns the files of a route directory into a RouteDetail, without a database."""
