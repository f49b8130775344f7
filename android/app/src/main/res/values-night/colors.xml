<resources>
    <color name="background">#161118</color>
    <color name="primary">#FF8FA9</color>
</resources>
