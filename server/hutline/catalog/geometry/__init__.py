"""Line measurement, track joining and point snapping."""
