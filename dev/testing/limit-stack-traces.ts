// React records a stack trace for each element that it creates, and Jest raises the depth to 100 frames.
Error.stackTraceLimit = 10;
