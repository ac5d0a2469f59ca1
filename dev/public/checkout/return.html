<!doctype html>
<!-- The dev link origin is the web app, which would otherwise start again inside the payment frame. -->
<html lang="en" style="color-scheme: dark">
  <title>Mimoza</title>
</html>
