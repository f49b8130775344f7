<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#CC2A52</color>
</resources>
